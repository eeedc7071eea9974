export const salesRoutes = [];
