export function addPackageDetailRoutes() {}
