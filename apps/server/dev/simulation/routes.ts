import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import { loadTemplate, sendPage } from '../../src/infrastructure/http/pages.ts';
import { addAssociation } from './add-association.ts';
import { advanceDays, type SimulationDependencies } from './advance-days.ts';

const MAX_DAY_COUNT = 366;
const MAX_APARTMENT_COUNT = 2000;

const renderSimulationPage = loadTemplate(new URL('simulation-page.eta', import.meta.url));

const daysSchema = z.object({ dayCount: z.coerce.number().int().min(1).max(MAX_DAY_COUNT) });
const associationSchema = z.object({
  apartmentCount: z.coerce.number().int().min(0).max(MAX_APARTMENT_COUNT),
  adminEmail: z.email().toLowerCase(),
});

export function registerSimulationRoutes(
  controlApp: FastifyInstance,
  dependencies: SimulationDependencies,
): void {
  let isAdvancing = false;

  controlApp.get('/simulation', async (_request, reply) =>
    sendPage(reply, {
      language: 'en',
      title: 'Clock and demo size',
      bodyHtml: renderSimulationPage({
        time: dependencies.clock.now().toUTCString(),
        associations: await dependencies.database
          .selectFrom('associations')
          .select('name')
          .orderBy('createdAt')
          .execute(),
        maxDayCount: MAX_DAY_COUNT,
        maxApartmentCount: MAX_APARTMENT_COUNT,
      }),
    }),
  );

  controlApp.post('/simulation/days', async (request, reply) => {
    const { data, error } = daysSchema.safeParse(request.body);
    if (error) {
      return reply.code(400).send(z.prettifyError(error));
    }
    if (isAdvancing) {
      return reply.code(409).send('The previous advance has not finished');
    }
    isAdvancing = true;
    try {
      await advanceDays(dependencies, data.dayCount);
    } finally {
      isAdvancing = false;
    }
    return reply.redirect('/simulation', 303);
  });

  controlApp.post('/simulation/associations', async (request, reply) => {
    const { data, error } = associationSchema.safeParse(request.body);
    if (error) {
      return reply.code(400).send(z.prettifyError(error));
    }
    const user = await dependencies.database
      .selectFrom('users')
      .select('id')
      .where('email', '=', data.adminEmail)
      .executeTakeFirst();
    if (user !== undefined) {
      return reply.code(409).send(`adminEmail ${data.adminEmail} already has an account`);
    }
    await addAssociation(dependencies, data);
    return reply.redirect('/simulation', 303);
  });
}
