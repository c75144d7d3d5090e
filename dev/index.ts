// One page, two parts: the pretend phone, and the app in a frame inside it. Each loads only its own code.
import 'expo';
import { setWasmUrl } from '@lottiefiles/dotlottie-react';
import wasmUrl from '@lottiefiles/dotlottie-web/dist/dotlottie-player.wasm';

// Left alone, Lottie's player would come from a CDN.
setWasmUrl(wasmUrl);

if (new URLSearchParams(location.search).has('app')) {
  void import('./frame/startApp').then(({ startApp }) => startApp());
} else {
  void import('./view/startPage').then(({ startPage }) => startPage());
}
