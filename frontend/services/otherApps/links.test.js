jest.mock('expo-linking', () => ({
  createURL: (path) => `verifiedride://${path.replace(/^\//, '')}`,
  getInitialURL: jest.fn(async () => null),
  addEventListener: jest.fn(() => ({ remove() {} })),
}));

function linksFor(serverAddress) {
  jest.resetModules();
  jest.doMock('../server/address', () => ({ serverAddress }));
  return require('./links');
}

test('a store build shares the server’s HTTPS link, and opens both kinds', () => {
  const { linkTo, linkSource } = linksFor('https://rides.example.com');
  expect(linkTo('join/ABC')).toBe('https://rides.example.com/join/ABC');
  expect(linkSource().prefixes).toEqual(['verifiedride://', 'https://rides.example.com']);
});

test('with a server on the local network, it shares the app’s own link', () => {
  expect(linksFor('http://192.168.1.2:4040').linkTo('join/ABC')).toBe('verifiedride://join/ABC');
});

describe('each link opens once', () => {
  let Linking, watchLinks, navigator;
  beforeEach(() => {
    const links = linksFor('https://rides.example.com');
    Linking = require('expo-linking');
    ({ watchLinks } = links);
    navigator = links.linkSource();
  });

  test('the one that opened the app is not replayed at the next sign-in', async () => {
    Linking.getInitialURL.mockResolvedValue('verifiedride://join/ABC');
    watchLinks();
    expect(await navigator.getInitialURL()).toBe('verifiedride://join/ABC');
    expect(await navigator.getInitialURL()).toBeNull();
  });

  test('nor is one that arrived while signed in, but one that arrives afterwards waits', async () => {
    watchLinks();
    const [, receive] = Linking.addEventListener.mock.lastCall;
    const opened = jest.fn();
    const signOut = navigator.subscribe(opened);
    receive({ url: 'verifiedride://wallet' });
    signOut();
    expect(await navigator.getInitialURL()).toBeNull();
    receive({ url: 'verifiedride://join/ABC' });
    expect(await navigator.getInitialURL()).toBe('verifiedride://join/ABC');
    expect(opened.mock.calls).toEqual([['verifiedride://wallet']]);
  });

  test('one that opens a new window on running code sends no event, and is not lost', async () => {
    const closeWindow = watchLinks();
    await navigator.getInitialURL();
    closeWindow();
    Linking.getInitialURL.mockResolvedValue('verifiedride://join/ABC');
    watchLinks();
    expect(await navigator.getInitialURL()).toBe('verifiedride://join/ABC');
  });
});
