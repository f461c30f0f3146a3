/** Tests a request against a route such as `GET /people/*`: a method and a path prefix of whole segments. */
export function matchesRoute(route, { method, path }) {
  const [routeMethod, routePath] = route.split(' ');
  const segments = path.split('/');
  return (
    routeMethod === method &&
    routePath.split('/').every((segment, index) => {
      return segment === '*' ? index < segments.length : segment === segments[index];
    })
  );
}
