const alert = { id: 'milk', title: 'Low stock', body: 'Milk has 2 left.' };
/** What Android 13 reports on a fresh install, and again after one refusal. */
const MAY_ASK = { status: 'denied', granted: false, canAskAgain: true };

function launchAndAnswer(answer) {
  jest.resetModules();
  const system = jest.requireMock('expo-notifications');
  system.getPermissionsAsync.mockResolvedValueOnce(MAY_ASK).mockResolvedValue(answer);
  system.requestPermissionsAsync.mockResolvedValue(answer);
  return { system, ...jest.requireActual('@/platform/notifications') };
}

test.each([
  ['allowed', { granted: true }, 2],
  ['refused', MAY_ASK, 0],
])(
  'the first alert asks for notifications, and once they are %s the next does not',
  async (_, answer, shown) => {
    const { system, showNotification } = launchAndAnswer(answer);
    expect([await showNotification(alert), await showNotification(alert)]).toEqual([
      answer.granted,
      answer.granted,
    ]);
    expect(system.requestPermissionsAsync).toHaveBeenCalledTimes(1);
    expect(system.scheduleNotificationAsync).toHaveBeenCalledTimes(shown);
  },
);
