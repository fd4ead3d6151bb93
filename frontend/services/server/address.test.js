test.each([
  [{ extra: { apiUrl: 'https://rides.example.com' } }, 'https://rides.example.com/api'],
  [
    { extra: { apiUrl: 'https://rides.example.com/api/' }, hostUri: '10.0.0.5:8081' },
    'https://rides.example.com/api',
  ],
  [{ extra: {}, hostUri: '192.168.1.20:8081' }, 'http://192.168.1.20:4040/api'],
  [{ extra: { apiPort: '5050' }, hostUri: '10.0.0.5:8081' }, 'http://10.0.0.5:5050/api'],
])('with %j the API is at %s', (expoConfig, expected) => {
  jest.resetModules();
  jest.doMock('expo-constants', () => ({ expoConfig }));
  expect(require('./address').apiAddress).toBe(expected);
});
