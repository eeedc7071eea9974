export function addReviewRoutes() {}
