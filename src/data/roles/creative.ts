export const creativeRoles = `
Graphic Designer|Visual Designer|Brand Designer: Photoshop, Illustrator, InDesign, typography, layout design, brand identity, Figma, print design
UX Designer|Product Designer|Interaction Designer|User Experience Designer: Figma, user research, wireframing, prototyping, usability testing, design systems, information architecture, accessibility
UI Designer|Web Designer: Figma, visual design, design systems, typography, responsive design, prototyping, HTML, CSS
UX Researcher|User Researcher: user interviews, usability testing, survey design, qualitative research, quantitative research, journey mapping, personas, card sorting
Art Director|Creative Director: art direction, creative strategy, brand identity, concept development, typography, Adobe Creative Suite, campaign development, people management
Illustrator|Concept Artist: illustration, Photoshop, Procreate, character design, sketching, storyboarding, color theory, concept art
Motion Designer|Animator: After Effects, motion design, animation, storyboarding, Cinema 4D, Premiere Pro, Illustrator, compositing
3D Artist|VFX Artist: 3D modeling, Maya, Blender, ZBrush, texturing, Substance Painter, 3D rendering, Unreal Engine
Industrial Designer: industrial design, sketching, SolidWorks, KeyShot, prototyping, design for manufacturing, user research, Rhino
Interior Designer: space planning, AutoCAD, SketchUp, FF&E, mood boards, 3D rendering, construction documents, budgeting
Fashion Designer: fashion design, pattern making, tech packs, Illustrator, garment construction, fabric sourcing, trend forecasting, draping
Photographer: photography, Lightroom, Photoshop, photo editing, lighting, DSLR cameras, client management, color management
Video Editor|Videographer: video editing, Premiere Pro, After Effects, color grading, DaVinci Resolve, audio editing, videography, motion graphics
Video Producer|Film Producer|Television Producer: video production, pre-production, post-production, budgeting, scheduling, scriptwriting, storytelling, vendor management
Audio Engineer|Sound Engineer|Sound Designer: Pro Tools, audio mixing, audio editing, sound design, live sound, Logic Pro, post-production, troubleshooting
Content Creator: content creation, video editing, social media, TikTok, YouTube, photography, copywriting, brand partnerships
Copywriter|Content Writer|Writer: copywriting, SEO, editing, proofreading, brand voice, content strategy, research, CMS
Editor|Copy Editor|Proofreader: editing, copy editing, proofreading, fact-checking, style guides, editorial planning, CMS, SEO
Journalist|Reporter: news writing, interviewing, fact-checking, investigative reporting, feature writing, AP style, media law, social media
Translator|Interpreter: translation, interpreting, localization, proofreading, CAT tools, Trados, editing, subtitling
`;
