type KnownKey<Key> = Exclude<Key, `${string}.unknown`>;

function isKnownKey<Key extends string>(key: Key): key is KnownKey<Key> {
  return !key.endsWith('.unknown');
}

/** For a translation key that ends with an enum value from a response. An unknown value gets the neutral label. */
export function getLabelKey<Key extends string>(key: Key): KnownKey<Key> | 'common.unknown' {
  return isKnownKey(key) ? key : 'common.unknown';
}
