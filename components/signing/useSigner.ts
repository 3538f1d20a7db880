import { useState } from 'react';
import { useAction } from '@/components/ui/useAction';
import { addSignature } from '@/domain/commands/signing';
import { contentFingerprint, type ReportContent } from '@/domain/report';
import { hasInk } from '@/domain/signatureShape';

export interface Signer {
  name: string;
  role: string;
  svgPath: string;
  /** The path is the user's saved signature rather than a drawing on the pad. */
  saved: boolean;
}

export interface SignerState extends Signer {
  /** Counts the signatures taken, so that each signer gets a clean pad. */
  turn: number;
  /** An attempt to add it lacked a name or a drawing. */
  incomplete: boolean;
  busy: boolean;
  change(fields: Partial<Signer>): void;
  /** Resolves to whether the signature was stored. If not, the input stays. */
  submit(): Promise<boolean>;
}

const NOBODY: Signer = { name: '', role: '', svgPath: '', saved: false };

/** The person who is signing now. A signature counts for the content that was on screen when it was drawn. */
export function useSigner(content: ReportContent): SignerState {
  const run = useAction();
  const [signer, setSigner] = useState(NOBODY);
  const [seen, setSeen] = useState(content);
  const [turn, setTurn] = useState(0);
  const [incomplete, setIncomplete] = useState(false);
  const [busy, setBusy] = useState(false);

  function change(fields: Partial<Signer>) {
    if (fields.svgPath && !signer.svgPath) setSeen(content);
    setSigner((before) => ({ ...before, ...fields }));
  }

  async function submit() {
    const { name, role, svgPath } = signer;
    const complete = name.trim() !== '' && hasInk(svgPath);
    setIncomplete(!complete);
    if (!complete) return false;
    setBusy(true);
    const added = await run(
      addSignature(content.inspection.id, { name, role, svgPath }, contentFingerprint(seen)),
    );
    setBusy(false);
    // A signer who was told of a change now has the new content before them.
    setSeen(content);
    if (added) {
      setSigner(NOBODY);
      setTurn(turn + 1);
    }
    return added;
  }

  return { ...signer, turn, incomplete, busy, change, submit };
}
