export function createScreenLock() {
  const prompts = [];
  let isConfigured = true;
  let result = 'passed';
  let resolveOpenPrompt;

  return {
    isConfigured: async () => isConfigured,
    async authenticate(options) {
      prompts.push(options);
      if (!isConfigured) return 'not_configured';
      if (result !== 'hold') return result;
      return new Promise((resolve) => {
        resolveOpenPrompt = resolve;
      });
    },

    prompts,
    setConfigured(value) {
      isConfigured = value;
    },
    /** `'hold'` keeps each prompt open until `answerPrompt` is called. */
    setResult(newResult) {
      result = newResult;
    },
    answerPrompt: (answer) => resolveOpenPrompt(answer),
  };
}
