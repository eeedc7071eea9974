export function addSafetyRoutes() {}
