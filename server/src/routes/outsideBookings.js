export function addOutsideBookingRoutes() {}
