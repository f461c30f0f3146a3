// Steps that scenarios share.

export const pressButton = (page, name) =>
  page.getByRole('button', { name, exact: true }).first().click();

/** Returns the loading, error and offline variants of `scenario`, whose data comes from `route`. */
export function createRequestStates(scenario, route) {
  return [
    { ...scenario, name: `${scenario.name}-loading`, before: ({ api }) => api.hold(route) },
    { ...scenario, name: `${scenario.name}-error`, before: ({ api }) => api.fail(route) },
    {
      ...scenario,
      name: `${scenario.name}-offline`,
      run: ({ phone }) => phone.connectivity.setOnline(false),
    },
  ];
}
