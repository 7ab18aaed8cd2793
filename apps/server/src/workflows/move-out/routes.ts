import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../infrastructure/http/router.ts';

export function registerMoveOutRoutes(_router: Router, _dependencies: Dependencies): void {}
