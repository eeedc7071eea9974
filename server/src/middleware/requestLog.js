/** Logs the route's pattern and not the URL, which can hold a token or the user's position. */
export function createRequestLogger(logger) {
  return (req, res, next) => {
    const startTime = performance.now();
    res.on('finish', () => {
      logger.info({
        method: req.method,
        route: req.route?.path,
        status: res.statusCode,
        duration_ms: Math.round(performance.now() - startTime),
      });
    });
    next();
  };
}
