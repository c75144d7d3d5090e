import type { Data } from '../../data';
import type { Ports } from '../../ports';
import { momentConfig, plainConfig, practiceConfig } from '../../rules/overlayConfig';
import { mayLock } from '../../rules/permissions';
import type { HandOverRequest } from '../../ui/handOver';
import type { HandOverServices } from './handOverMachine';

export function createServices(
  { touchLock, device, permissions }: Ports,
  data: Data,
): HandOverServices {
  const { queries } = data;

  const findMoment = async ({ momentId }: HandOverRequest) =>
    (await queries.moments()).all.find(({ id }) => id === momentId);

  async function configFor(request: HandOverRequest) {
    if (request.practice) return { ...practiceConfig, lockAtOnce: request.lockAtOnce ?? false };
    const moment = await findMoment(request);
    return moment ? momentConfig(moment, request) : plainConfig(request.targetPackage);
  }

  return {
    touchLock,
    device,
    async findObstacles(request) {
      // History that cannot be saved is no reason to refuse: the engine says if it cannot lock.
      await data.sync().catch(console.warn);
      const children = await queries.children();
      return {
        needsPremium: (await findMoment(request))?.locked ?? false,
        lacksPermission: !mayLock(await permissions.getStatus()),
        severalChildren: children.all.filter((child) => !child.locked).length > 1,
        quotaSpent: !(await queries.quota()).canLock,
      };
    },
    place: async (request) => touchLock.placeOverlay(await configFor(request)),
  };
}
