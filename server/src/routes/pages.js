export function addPageRoutes() {}
