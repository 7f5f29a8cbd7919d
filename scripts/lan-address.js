// Containers, virtual machines and VPNs have addresses that a phone can't reach.
const VIRTUAL =
  /^(docker|br-|bridge|veth|virbr|vmnet|vmware|vbox|virtualbox|u?tun|tap|wg|tailscale)/i;
const PRIVATE = /^(192\.168|10|172\.(1[6-9]|2\d|3[01]))\./;
const SELF_ASSIGNED = /^169\.254\./;

/** Picks the likeliest local-network address from `os.networkInterfaces()`, or undefined. */
function findLanAddress(interfaces) {
  const addresses = Object.entries(interfaces)
    .filter(([name]) => !VIRTUAL.test(name))
    .flatMap(([, entries]) => entries)
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address)
    .filter((address) => !SELF_ASSIGNED.test(address));
  return addresses.find((address) => PRIVATE.test(address)) ?? addresses[0];
}

module.exports = { findLanAddress };
