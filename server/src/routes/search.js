export function addSearchRoutes() {}
