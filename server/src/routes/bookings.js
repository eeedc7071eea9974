export function addBookingRoutes() {}
