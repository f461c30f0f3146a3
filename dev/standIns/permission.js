/** A permission that, like the system's, prompts only while it is undetermined or denied. */
export function createPermission() {
  let status = 'granted';
  let answer = 'granted';

  return {
    getPermission: async () => status,
    async requestPermission() {
      if (status === 'undetermined' || status === 'denied') status = answer;
      return status;
    },

    setPermission(newStatus) {
      status = newStatus;
    },
    /** Sets the status that the next prompt results in. */
    setPermissionAnswer(newAnswer) {
      answer = newAnswer;
    },
  };
}
