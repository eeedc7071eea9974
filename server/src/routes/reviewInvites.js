export function addReviewInviteRoutes() {}
