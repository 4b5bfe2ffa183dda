import { ROOT_ID } from '@/store/recordView';
import { listChildren } from '@/store/selectors/children';

import { useView } from './useRecords';

/** The galleries that can take photos, in one project or in every active project. */
export function useOpenGalleries(projectId?: string) {
  return useView((view) =>
    view.derive(projectId ?? ROOT_ID, 'openGalleries', () =>
      listChildren(view, 'project')
        .filter(({ id, archived }) => !archived && id === (projectId ?? id))
        .flatMap((project) =>
          listChildren(view, 'gallery', project.id).map((gallery) => ({ gallery, project })),
        ),
    ),
  );
}
