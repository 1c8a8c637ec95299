import { useShowSnackbar } from "@/components/feedback/Snackbar";

/** Returns a function that shows `text` with an Undo button. A failed undo is offered again. */
export function useOfferUndo() {
  const showSnackbar = useShowSnackbar();
  return (text: string, undo: () => Promise<unknown>) => {
    const onUndo = () => {
      undo().catch(() => showSnackbar({ text: "That couldn't be undone.", isError: true, onUndo }));
    };
    showSnackbar({ text, onUndo });
  };
}
