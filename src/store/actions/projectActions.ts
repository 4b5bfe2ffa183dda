import type { Changes, OpWriter } from './opWriter';

export function createProjectActions(writer: OpWriter) {
  const buildGallery = (id: string, projectId: string, name: string) =>
    writer.buildCreate(
      { type: 'gallery', id },
      { type: 'project', id: projectId },
      { projectId, name, updatedAt: writer.getTimestamp() },
    );

  return {
    createProject: ({ name, siteRef }: { name: string; siteRef?: string }) =>
      writer.writeNew((id) => [
        writer.buildCreate({ type: 'project', id }, undefined, {
          name,
          siteRef,
          updatedAt: writer.getTimestamp(),
        }),
      ]),
    updateProject: (projectId: string, changes: Changes<'project'>) =>
      writer.write(() => writer.buildUpdate('project', projectId, changes)),
    deleteProject: (projectId: string) =>
      writer.write(() => writer.buildDelete('project', projectId)),

    createGallery: (projectId: string, name: string) =>
      writer.writeNew((id) => [buildGallery(id, projectId, name)]),
    createGalleries: (projectId: string, names: readonly string[]) =>
      writer.write(() =>
        names.map((name) => buildGallery(writer.context.device.createId(), projectId, name)),
      ),
    updateGallery: (galleryId: string, changes: Changes<'gallery'>) =>
      writer.write(() => writer.buildUpdate('gallery', galleryId, changes)),
    deleteGallery: (galleryId: string) =>
      writer.write(() => writer.buildDelete('gallery', galleryId)),
  };
}
