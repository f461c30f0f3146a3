/** `icon` is an Ionicon, `sf` an SF Symbol with a filled variant, and `md` a Material Symbol. */
function defineTab(name, { icon, sf, md }) {
  return { name, icon, md, sf: { default: sf, selected: `${sf}.fill` } };
}

export const EMPLOYEE_TABS = [
  defineTab('home', { icon: 'home', sf: 'house', md: 'home' }),
  defineTab('history', { icon: 'time', sf: 'clock', md: 'schedule' }),
  defineTab('hours', { icon: 'stats-chart', sf: 'chart.bar', md: 'bar_chart' }),
  defineTab('settings', { icon: 'settings', sf: 'gearshape', md: 'settings' }),
];

export const ADMIN_TABS = [
  defineTab('overview', { icon: 'grid', sf: 'square.grid.2x2', md: 'grid_view' }),
  defineTab('approvals', { icon: 'person-add', sf: 'checkmark.seal', md: 'person_add' }),
  defineTab('people', { icon: 'people', sf: 'person.2', md: 'group' }),
  defineTab('sites', { icon: 'business', sf: 'building.2', md: 'apartment' }),
  defineTab('flagged', { icon: 'flag', sf: 'flag', md: 'flag' }),
];
