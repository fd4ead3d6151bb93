import { StartupError } from './src/errors.js';

/** Reads settings by kind and gathers every problem, so that one failed start names them all. */
export function settingsReader(env) {
  const problems = [];
  const insist = (condition, message) => void (condition || problems.push(message));
  const text = (name) => env[name]?.trim() || undefined;

  function matching(name, isValid, requirement) {
    const value = text(name);
    insist(!value || isValid(value), `${name} must ${requirement}.`);
    return value;
  }

  const hasScheme = (value, schemes) => schemes.some((scheme) => value.startsWith(scheme));

  return {
    insist,
    text,
    matching,
    list: (name) => text(name)?.split(/\s*,\s*/),
    whole: (name, fallback, max) =>
      Number(
        matching(
          name,
          (value) => /^\d+$/.test(value) && Number(value) <= max,
          `be a whole number from 0 to ${max}`,
        ) ?? fallback,
      ),
    prefixed: (name, ...schemes) =>
      matching(name, (value) => hasScheme(value, schemes), `start with ${schemes.join(' or ')}`),
    url: (name, ...schemes) =>
      matching(
        name,
        (value) => hasScheme(value, schemes) && URL.canParse(value),
        `be an address that starts with ${schemes.join(' or ')}`,
      ),
    finish() {
      if (problems.length) throw new StartupError(['Cannot start:', ...problems].join('\n- '));
    },
  };
}
