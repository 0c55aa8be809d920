import type { SkillField } from '@/types/keyword.types';

export const mediaProduction: SkillField = {
  tool: `
    Premiere Pro|Adobe Premiere Pro|Adobe Premiere|!Premiere, After Effects|Adobe After Effects
    Final Cut Pro|Final Cut, DaVinci Resolve, Avid Media Composer, Pro Tools, Logic Pro
    Ableton Live|Ableton, Adobe Audition, !Audacity, CapCut, Descript, Frame.io, OBS Studio
    Camtasia, !Nuke, MadCap Flare, FrameMaker, DITA, !Markdown, LaTeX, Trados, memoQ, CAT tools
    DSLR cameras, drones, teleprompters, QLab
  `,
  method: `
    video editing, video production, videography, photography, cinematography, post-production
    pre-production, color grading|color correction, compositing, visual effects|VFX, sound design
    audio editing, audio engineering, audio mixing, music production, podcasting|podcast production
    live streaming, voice-over, scriptwriting|script writing, screenwriting, copy editing
    developmental editing, fact-checking, news writing, feature writing, creative writing
    ghostwriting, speechwriting, investigative reporting, editorial planning, subtitling|captioning
    transcription, stage management, lighting design, set design, live sound, choreography
    API documentation, medical writing, digital asset management
  `,
  domain: `
    journalism, broadcasting, ?publishing, AP style|AP Stylebook, Chicago Manual of Style
    editorial calendars, rights management, media law, short-form video
  `,
};
