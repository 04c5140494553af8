/* global AudioWorkletProcessor, registerProcessor, sampleRate */

/** Hands the microphone's samples to the page, a tenth of a second at a time. */
class Capture extends AudioWorkletProcessor {
  samples = [];

  process([[channel = []]]) {
    this.samples.push(...channel);
    if (this.samples.length >= sampleRate / 10) {
      this.port.postMessage(Float32Array.from(this.samples.splice(0)));
    }
    return true;
  }
}

registerProcessor('capture', Capture);
