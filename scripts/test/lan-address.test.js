const { findLanAddress } = require('../lan-address');

const v4 = (address) => ({ address, family: 'IPv4', internal: false });
const lo = [{ ...v4('127.0.0.1'), internal: true }];

test('picks the Wi-Fi over containers, VPNs and IPv6', () => {
  const interfaces = {
    lo,
    docker0: [v4('172.17.0.1')],
    'vEthernet (WSL)': [v4('172.28.0.1')],
    utun3: [v4('10.8.0.2')],
    en0: [{ address: 'fe80::1', family: 'IPv6', internal: false }, v4('192.168.1.20')],
  };
  expect(findLanAddress(interfaces)).toBe('192.168.1.20');
});

test('prefers a private address to a public one', () => {
  expect(findLanAddress({ eth0: [v4('203.0.113.7')], eth1: [v4('10.0.0.4')] })).toBe('10.0.0.4');
});

test('finds none on a computer without a network', () => {
  expect(findLanAddress({ lo, en0: [v4('169.254.3.9')] })).toBeUndefined();
});
