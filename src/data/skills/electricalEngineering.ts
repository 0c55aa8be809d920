import type { SkillField } from '@/types/keyword.types';

export const electricalEngineering: SkillField = {
  tool: `
    Altium|Altium Designer, OrCAD, KiCad, Cadence Virtuoso, !SPICE|LTspice|PSpice, Verilog
    SystemVerilog, VHDL, UVM, Vivado, Quartus, FPGA, ASIC, microcontrollers|MCUs, ARM Cortex, STM32
    Arduino, Raspberry Pi, RTOS|real-time operating systems, FreeRTOS, embedded Linux, Yocto
    embedded C, JTAG, oscilloscopes, multimeters, logic analyzers
    PLCs|programmable logic controllers, HMI, SCADA, DCS|distributed control systems, Allen-Bradley
    Rockwell Automation|Rockwell, Studio 5000|RSLogix, FactoryTalk, TIA Portal, Siemens S7
    Wonderware, DeltaV, VFDs|variable frequency drives, servo motors|servo drives, FANUC, KUKA
    ROS|Robot Operating System|ROS2, ETAP, SKM, EPLAN, AutoCAD Electrical, LiDAR, ?sensors
    Cadence Allegro, Mentor Graphics, Synopsys, ModelSim, HFSS, PSCAD, PSS/E, EasyPower, DIALux
    AGi32, CODESYS, Beckhoff|TwinCAT, Ignition SCADA, ControlLogix, OSIsoft PI, Cognex, Keyence
    CANoe, CANalyzer, dSPACE, ESP32, Zephyr RTOS, VxWorks, QNX, U-Boot, signal generators
  `,
  method: `
    circuit design, PCB design|PCB layout, schematic capture, analog design, digital design
    RTL design, electrical design, hardware design, firmware development|firmware, board bring-up
    signal processing|digital signal processing|DSP, PLC programming, ladder logic
    robot programming, motion control, motion planning, process control, PID control, sensor fusion
    !SLAM, machine vision, hardware-in-the-loop|HIL, EMC testing|EMI/EMC, load calculations
    arc flash analysis|arc flash, short circuit analysis, protective relaying, commissioning
    calibration, soldering, photolithography, mixed-signal design, power supply design
    antenna design, wire harness design, physical design, static timing analysis
    design for test|DFT, silicon validation, hardware testing, load flow studies
    protection coordination, substation design, panel design, panel building, loop tuning
    loop checks, factory acceptance testing|!FAT, site acceptance testing, HMI programming
    path planning, Kalman filtering, wafer fabrication, ?etching, chemical vapor deposition|CVD
    crimping
  `,
  domain: `
    ?electrical engineering, embedded systems|embedded software, device drivers, power electronics
    power systems, power distribution, control systems, industrial automation, instrumentation
    signal integrity, semiconductors, I2C, SPI, UART, CAN bus, PCIe, USB, Bluetooth|BLE, Zigbee
    Modbus, Profinet, EtherNet/IP, BACnet, MQTT, IoT|Internet of Things, battery management systems
    functional safety, ISO 26262, AUTOSAR, ADAS, IEC 61850, IEEE standards, IPC-A-610, J-STD-001
    ESD, ?electronics, PCBs|printed circuit boards, VLSI, CMOS, RISC-V, bootloaders, MISRA, RS-485
    RS-232, Profibus, EtherCAT, OPC UA, DNP3, LoRaWAN, single-line diagrams|one-line diagrams
    grounding and bonding, uninterruptible power supplies, DC-DC converters, lithium-ion batteries
    control theory, safety instrumented systems, UL 508A, ?radar, autonomous vehicles
  `,
};
