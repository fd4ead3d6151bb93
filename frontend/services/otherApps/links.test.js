jest.mock('expo-linking', () => ({
  createURL: (path) => `verifiedride://${path.replace(/^\//, '')}`,
  getInitialURL: async () => null,
  addEventListener() {},
}));

function linksFor(serverAddress) {
  jest.resetModules();
  jest.doMock('../server/address', () => ({ serverAddress }));
  return require('./links');
}

test('a store build shares the server’s HTTPS link, and opens both kinds', () => {
  const { linkTo, linkPrefixes } = linksFor('https://rides.example.com');
  expect(linkTo('join/ABC')).toBe('https://rides.example.com/join/ABC');
  expect(linkPrefixes()).toEqual(['verifiedride://', 'https://rides.example.com']);
});

test('with a server on the local network, it shares the app’s own link', () => {
  expect(linksFor('http://192.168.1.2:4040').linkTo('join/ABC')).toBe('verifiedride://join/ABC');
});
