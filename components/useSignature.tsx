import { type ReactElement, useRef, useState } from 'react';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { useReplicaQuery } from '@/hooks/useReplicaQuery';
import { useMembership, useSession } from '@/hooks/useSession';
import { findOrganization } from '@/models/organization';
import type { Schemas } from '@/types/api';
import { SignaturePad } from './SignaturePad';

interface SignatureControl {
  isRequired: boolean;
  /** Disable the approve button while this is true. */
  isMissing: boolean;
  /** Render it in a screen, not in a sheet: Android delivers no gestures to a modal. */
  pad: ReactElement | null;
  /** Resolves to the uploaded image's URL, or to null if the module requires no signature. Needs a connection. */
  uploadSignature(): Promise<string | null>;
}

export function useSignature(module: Schemas['ModuleName']): SignatureControl {
  const { files } = useSession().workspace;
  const { orgId } = useMembership();
  const organization = useReplicaQuery(findOrganization).data;
  const canvasRef = useRef<View>(null);
  const [isSigned, setIsSigned] = useState(false);
  const isRequired = organization?.signatureModules.includes(module) ?? false;

  async function uploadSignature(): Promise<string | null> {
    if (!isRequired) return null;
    const location = await captureRef(canvasRef, { format: 'png' });
    // iOS resolves to a path without a scheme.
    const uri = location.startsWith('/') ? `file://${location}` : location;
    const url = await files.importFile(orgId, { uri, name: 'signature.png', contentType: 'image/png' });
    try {
      await files.uploadFiles([url], { isForced: false });
    } finally {
      files.releaseFiles([url]);
    }
    return url;
  }

  return {
    isRequired,
    isMissing: !organization || (isRequired && !isSigned),
    pad: isRequired ? <SignaturePad canvasRef={canvasRef} onSignedChange={setIsSigned} /> : null,
    uploadSignature,
  };
}
