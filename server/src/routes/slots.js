export function addSlotRoutes() {}
