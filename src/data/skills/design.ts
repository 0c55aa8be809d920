import type { SkillField } from '@/types/keyword.types';

export const design: SkillField = {
  tool: `
    Figma, FigJam, !Sketch, Adobe XD, InVision, Axure, Balsamiq, !Framer, Zeplin, ProtoPie
    !UserTesting, !Dovetail
    Adobe Creative Suite|Adobe Creative Cloud|Creative Cloud|Creative Suite|Adobe Suite|Adobe CC
    Photoshop|Adobe Photoshop, !Illustrator|Adobe Illustrator, InDesign|Adobe InDesign
    Lightroom|Adobe Lightroom, Canva, CorelDRAW, !Procreate, Affinity Designer, !Blender, Cinema 4D
    !Maya|Autodesk Maya, 3ds Max, ZBrush, Substance Painter, !Houdini, KeyShot, Midjourney, !Lottie
    CLO 3D, Gerber AccuMark, !Maze, Optimal Workshop, Origami Studio, !Rive, Spline 3D
    Marvelous Designer, Browzwear, QuarkXPress, Capture One, Wacom tablets, Pantone
  `,
  method: `
    UX design|user experience design|UX|?user experience, UI design|user interface design|UI
    UI/UX|UX/UI|UI/UX design|UX/UI design, product design, interaction design, visual design
    graphic design, web design, motion design|motion graphics, brand design, logo design
    print design, packaging design, editorial design, layout design, presentation design
    service design, content design, UX writing, industrial design, fashion design, textile design
    user research|UX research, user interviews, usability testing|user testing, heuristic evaluation
    card sorting, journey mapping|journey maps|customer journey mapping, wireframing|wireframes
    prototyping|?prototypes, mockups, storyboarding|storyboards, illustration, sketching
    art direction, creative direction, photo editing|retouching|photo retouching, design thinking
    user-centered design|human-centered design, inclusive design, mobile design, pattern making
    garment construction, sewing, alterations, screen printing, prepress, print production
    3D modeling, 3D rendering|?rendering, animation, 2D animation, 3D animation
    high-fidelity prototypes|high-fidelity designs, design research, design strategy
    design operations|DesignOps, design sprints, design critiques, contextual inquiry
    ethnographic research|ethnography, diary studies, concept testing, concept development
    email design, icon design, exhibition design, signage design, furniture design, jewelry design
    apparel design, typesetting, image editing, color management, large format printing
    offset printing, digital printing, embroidery, draping, pattern grading, fabric sourcing
    trend forecasting, upholstery
  `,
  domain: `
    design systems, information architecture, user flows, personas, typography, color theory
    iconography, brand identity|visual identity, brand guidelines, style guides, infographics
    design tokens, Material Design, Human Interface Guidelines, human-computer interaction|HCI
    tech packs, ?usability, mood boards, service blueprints, visual hierarchy, micro-interactions
    ?design principles
  `,
};
