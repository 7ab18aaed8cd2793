import * as board from '@brf/contract/workflows/board';
import { defineCase } from '../authorisation-case.ts';

export const cases = [
  defineCase(board.listBoardTasksEndpoint, { access: 'open_board_area' }),
  defineCase(board.searchBoardEndpoint, { access: 'read_registers' }),
];
