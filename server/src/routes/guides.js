export function addGuideRoutes() {}
