import { ApiError } from '@brf/contract/errors';
import type { BaseEndpoint } from '@brf/contract/protocol/endpoint';
import { screen } from '@testing-library/react-native';
import { ApiClient } from '../src/api/api-client.ts';
import { pressButton } from './user-actions.ts';

const callEndpoint = Reflect.get(ApiClient.prototype, 'callEndpoint');

/** The server executes the app's next request to `lostEndpoint`, but the app receives no response. */
function loseNextResponse(lostEndpoint: BaseEndpoint) {
  const spy = jest.spyOn(ApiClient.prototype, 'callEndpoint');
  spy.mockImplementation(async function (this: ApiClient, endpoint, input) {
    const output = await callEndpoint.call(this, endpoint, input);
    if (endpoint !== lostEndpoint) {
      return output;
    }
    spy.mockRestore();
    throw new ApiError('SERVER_UNREACHABLE');
  });
}

export async function submitAndLoseResponse(label: string, endpoint: BaseEndpoint) {
  loseNextResponse(endpoint);
  await pressButton(label);
  await screen.findByText(/No connection/);
}
