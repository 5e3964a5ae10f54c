<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="background">#F8F7F5</color>
    <color name="primary">#C2460A</color>
    <color name="launch_gradient_start">#CC4A08</color>
    <color name="launch_gradient_middle">#D0363C</color>
    <color name="launch_gradient_end">#D3216F</color>
</resources>
