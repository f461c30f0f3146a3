export default [{ name: 'not-found', path: '/no-such-page' }];
