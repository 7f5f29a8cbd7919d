// Loaded into test servers, to skip what is slow on purpose. No test cuts the power.
const fs = require('node:fs');
const bcrypt = require('bcrypt');

const LOWEST_COST = 4;
const { hash } = bcrypt;

fs.fsyncSync = () => {};
bcrypt.hash = (text, _cost, ...rest) => hash(text, LOWEST_COST, ...rest);
