export function addGuideProfileRoutes() {}
