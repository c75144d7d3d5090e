// React Native defines `self` on a phone and zrender relies on it; the Jest preset leaves it out.
globalThis.self ??= globalThis;
