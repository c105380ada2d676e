/** A UUID that marks a retry as the same send. It guards no secret, and Hermes has no crypto. */
export const newClientId = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16)
  );
