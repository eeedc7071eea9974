export function addSalesRoutes() {}
