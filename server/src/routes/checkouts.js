export function addCheckoutRoutes() {}
