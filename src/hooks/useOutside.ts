import { LINKS } from '@/data/links'
import { copyText, openPage } from '@/services/links'
import { shareText } from '@/services/share'
import { toast } from '@/stores/feedbackStore'

interface Outside {
  open: (url: string) => void
  /** No link opens one bib, so the bib is copied for the tracker's search box. */
  openTracker: (bib: string) => void
  share: (text: string) => void
}

function open(url: string): void {
  openPage(url).catch(() => toast({ message: `Couldn't open ${url}. Try it in your browser.` }))
}

const outside: Outside = {
  open,
  openTracker(bib) {
    void copyText(bib).then((copied) =>
      toast({
        message: copied
          ? `Bib ${bib} copied. Paste it into the tracker's search.`
          : `Search the tracker for bib ${bib}.`,
      }),
    )
    open(LINKS.tracker)
  },
  share(text) {
    shareText(text).then(
      (how) => how === 'copied' && toast({ message: 'Copied. Paste it into your chat.' }),
      () => toast({ message: "Couldn't share that. Try again." }),
    )
  },
}

/** The ways out of the app. Each says so when it fails. */
export function useOutside(): Outside {
  return outside
}
