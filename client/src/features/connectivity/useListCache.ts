import { useQueryClient, type QueryKey } from '@tanstack/react-query';

type ListCache<Item> = {
  updateItems: (update: (items: Item[]) => Item[]) => void;
  upsertItem: (item: Item) => void;
  removeItem: (id: string) => void;
  /** Call it after a failure too: a request that timed out may still have changed the list. */
  refetchItems: () => void;
};

/** Applies a change that the server accepted to a cached list, so that it shows without another request. */
export const useListCache = <Item extends { id: string }>(queryKey: QueryKey): ListCache<Item> => {
  const queryClient = useQueryClient();

  const updateItems = (update: (items: Item[]) => Item[]): void => {
    queryClient.setQueryData<Item[]>(queryKey, (items) => items && update(items));
  };

  return {
    updateItems,
    upsertItem: (savedItem) =>
      updateItems((items) =>
        items.some(({ id }) => id === savedItem.id)
          ? items.map((item) => (item.id === savedItem.id ? savedItem : item))
          : [...items, savedItem],
      ),
    removeItem: (id) => updateItems((items) => items.filter((item) => item.id !== id)),
    refetchItems: () => void queryClient.invalidateQueries({ queryKey }),
  };
};
