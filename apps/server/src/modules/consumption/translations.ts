const en = {
  possibleLeak: 'Possible water leak',
  possibleLeakBody:
    'You have used more than twice as much water as usual. Check for a running toilet or a dripping tap, and report a fault if you find one.',
};

const sv: typeof en = {
  possibleLeak: 'Möjlig vattenläcka',
  possibleLeakBody:
    'Ni har använt mer än dubbelt så mycket vatten som vanligt. Se efter om toaletten rinner eller en kran droppar, och gör i så fall en felanmälan.',
};

export const consumptionTranslations = { en, sv };
