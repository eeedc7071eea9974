export function addPackageRoutes() {}
