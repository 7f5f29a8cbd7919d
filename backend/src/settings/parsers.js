// A parser turns a variable's text into its value, or throws what it expected.
import path from 'node:path';
import { credentialChecks } from '@storage/rules';
import express from 'express';

const MIN_SECRET_LENGTH = 16;
const PROVIDER_FIELDS = ['id', 'name', 'issuer', 'clientId'];

function expect(isMet, expectation) {
  if (!isMet) throw new Error(expectation);
}

const hasProtocol = (text, ...protocols) => protocols.includes(URL.parse(text)?.protocol);
const isWebAddress = (text) => hasProtocol(text, 'http:', 'https:');

export const oneOf = (values) => (text) => {
  expect(Object.hasOwn(values, text), `must be one of: ${Object.keys(values).join(', ')}`);
  return values[text];
};

export const onOrOff = oneOf({ 1: true, on: true, true: true, 0: false, off: false, false: false });

export function port(text) {
  expect(/^\d+$/.test(text) && Number(text) <= 65535, 'must be a number from 0 to 65535');
  return Number(text);
}

export function secret(text) {
  expect(text.length >= MIN_SECRET_LENGTH, `needs at least ${MIN_SECRET_LENGTH} characters`);
  return text;
}

export function email(text) {
  expect(!credentialChecks.email(text), 'must look like name@example.com');
  return text;
}

export function postgresUrl(text) {
  expect(/^postgres(ql)?:\/\//.test(text), 'must look like postgresql://user:password@host/name');
  return text;
}

export function smtpUrl(text) {
  const isMet = hasProtocol(text, 'smtp:', 'smtps:') && new URL(text).hostname;
  expect(isMet, 'must look like smtps://user:password@host or smtp://host:587');
  return text;
}

export function mailSender(text) {
  const isMet = /^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/.test(text);
  expect(isMet, 'must look like name@example.com or Name <name@example.com>');
  return text;
}

export function pageAddress(text) {
  expect(isWebAddress(text), 'must be an http:// or https:// address');
  return text;
}

export const webAddress = (text) => pageAddress(text).replace(/\/+$/, '');

export const paths = (text) =>
  text.split(',').flatMap((entry) => (entry.trim() ? path.resolve(entry.trim()) : []));

export const origins = (text) =>
  text.split(',').map((entry) => new URL(webAddress(entry.trim())).origin);

export function trustedProxies(text) {
  const value = /^\d+$/.test(text) ? Number(text) : text;
  try {
    express().set('trust proxy', value);
  } catch {
    throw new Error('must be a number of proxies, or a list of their addresses or subnets');
  }
  return value;
}

export function oidcProviders(text) {
  const expectation = `must be a JSON list of { ${PROVIDER_FIELDS.join(', ')}, clientSecret? }`;
  let providers;
  try {
    providers = JSON.parse(text);
  } catch {
    throw new Error(expectation);
  }
  const isComplete = (provider) =>
    PROVIDER_FIELDS.every((field) => typeof provider?.[field] === 'string' && provider[field]) &&
    typeof (provider.clientSecret ?? '') === 'string' &&
    isWebAddress(provider.issuer);
  expect(Array.isArray(providers) && providers.every(isComplete), expectation);
  return providers;
}
