export function addCalendarRoutes() {}
