export function addCalendarFeedRoutes() {}
