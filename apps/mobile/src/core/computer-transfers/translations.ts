const en = {
  title: 'Use a computer',
  openAddress: '1. Open this address on the computer',
  enterCode: '2. Enter the code',
  validity:
    'The code works once, for {{minuteCount}} minutes or until you close this. Do not give it to anyone else.',
  expired: 'The code is no longer valid.',
  sendAnother: 'Send another file',
  newCode: 'Get a new code',
  downloaded: '{{fileName}} was sent to the computer.',
  received: '{{fileName}} has arrived.',
};

const sv: typeof en = {
  title: 'Använd en dator',
  openAddress: '1. Öppna den här adressen på datorn',
  enterCode: '2. Ange koden',
  validity:
    'Koden kan användas en gång och gäller i {{minuteCount}} minuter eller tills du stänger rutan. Lämna inte ut den till någon annan.',
  expired: 'Koden gäller inte längre.',
  sendAnother: 'Skicka en annan fil',
  newCode: 'Hämta en ny kod',
  downloaded: '{{fileName}} har skickats till datorn.',
  received: '{{fileName}} har kommit fram.',
};

export const computerTransfersTranslations = { en, sv };
