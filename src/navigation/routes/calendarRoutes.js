export const calendarRoutes = [];
