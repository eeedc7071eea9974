export function addTimeBlockRoutes() {}
